"""Subjects and bodies of the e-mails to providers and patients, as `str.format` templates."""

from typing import NamedTuple

from tenderway.models.enums import NotificationType


class EmailText(NamedTuple):
    subject: str
    body: str


PROVIDER_EMAILS = {
    NotificationType.BID_WON: {
        "en": EmailText(
            "You won the job on {time}",
            "Your bid was selected for the job on {time}.\n\nOpen Tenderway to see the details.",
        ),
        "es": EmailText(
            "Ganó el servicio del {time}",
            "Su propuesta fue elegida para el servicio del {time}.\n\n"
            "Abra Tenderway para ver los detalles.",
        ),
    },
    NotificationType.REMINDER: {
        "en": EmailText(
            "Reminder: your job on {time}",
            "Your job is coming up on {time}.\n\nStart the trip in Tenderway when you leave.",
        ),
        "es": EmailText(
            "Recordatorio: su servicio del {time}",
            "Se acerca su servicio del {time}.\n\nInicie el viaje en Tenderway cuando salga.",
        ),
    },
    NotificationType.CANCELLED: {
        "en": EmailText(
            "Cancelled: your job on {time}",
            "Your job on {time} was cancelled. You don't need to go.\n\n"
            "Open Tenderway to see the reason.",
        ),
        "es": EmailText(
            "Cancelado: su servicio del {time}",
            "Su servicio del {time} fue cancelado. No necesita ir.\n\n"
            "Abra Tenderway para ver el motivo.",
        ),
    },
    NotificationType.OFFER_CANCELLED: {
        "en": EmailText(
            "Cancelled: the offer for {time}",
            "The offer for {time} was cancelled, so your bid is closed.",
        ),
        "es": EmailText(
            "Cancelada: la oferta del {time}",
            "La oferta del {time} fue cancelada, así que su propuesta quedó cerrada.",
        ),
    },
}

OFFER_DIGEST_EMAIL = {
    "en": EmailText(
        "New offers in Tenderway: {offer_count}",
        "New offers that you haven't opened: {offer_count}\n"
        "The first one closes on {time}.\n\nOpen Tenderway to place your bids.",
    ),
    "es": EmailText(
        "Ofertas nuevas en Tenderway: {offer_count}",
        "Ofertas nuevas que aún no ha abierto: {offer_count}\n"
        "La primera cierra el {time}.\n\nAbra Tenderway para enviar sus propuestas.",
    ),
}

PATIENT_RIDE_NOTICE = {
    "en": EmailText(
        "Your ride on {time}",
        "{provider} will pick you up on {time}.\n\nVehicle: {vehicle}\nLicense plate: {plate}",
    ),
    "es": EmailText(
        "Su viaje del {time}",
        "{provider} pasará por usted el {time}.\n\nVehículo: {vehicle}\nPlaca: {plate}",
    ),
}

PATIENT_INTERPRETER_NOTICE = {
    "en": EmailText(
        "Your interpreter on {time}", "An interpreter from {provider} will meet you on {time}."
    ),
    "es": EmailText(
        "Su intérprete del {time}", "Un intérprete de {provider} se reunirá con usted el {time}."
    ),
}

PATIENT_CANCELLED_NOTICE = {
    "en": EmailText(
        "Cancelled: your {service} on {time}", "Your {service} on {time} has been cancelled."
    ),
    "es": EmailText("Cancelado: su {service} del {time}", "Su {service} del {time} fue cancelado."),
}

PATIENT_REARRANGED_NOTICE = {
    "en": EmailText(
        "Your {service} is being rearranged",
        "Your {service} on {time} is being rearranged. We will send you the new details.",
    ),
    "es": EmailText(
        "Estamos reorganizando su {service}",
        "Estamos reorganizando su {service} del {time}. Le enviaremos los nuevos datos.",
    ),
}

PATIENT_RIDE_NAME = {"en": "ride", "es": "viaje"}
PATIENT_INTERPRETING_NAME = {"en": "interpreter service", "es": "servicio de intérprete"}

PATIENT_LETTER = {
    "en": "Hello {first_name},\n\n{body}\n\nQuestions? Call {company} at {phone}.",
    "es": "Hola, {first_name}:\n\n{body}\n\n¿Tiene preguntas? Llame a {company} al {phone}.",
}
