"""Passwords from dev/logins.json, and a credential document drawn as a one-page PDF."""

from functools import cache

from passlib.hash import bcrypt
from pydantic import TypeAdapter

from dev.settings import SERVER_DIRECTORY
from tenderway.accounts.schemas import LoginInput

LOGINS = TypeAdapter(dict[str, LoginInput]).validate_json(
    (SERVER_DIRECTORY.parent / "dev" / "logins.json").read_bytes()
)
MINIMUM_BCRYPT_ROUNDS = 4


@cache
def hash_password_quickly(password: str) -> str:
    return bcrypt.using(rounds=MINIMUM_BCRYPT_ROUNDS).hash(password)


def render_certificate_pdf(company_name: str) -> bytes:
    page_text = f"BT /F1 18 Tf 72 700 Td (Certificate of insurance: {company_name}) Tj ET"
    return (
        "%PDF-1.4\n"
        "1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj\n"
        "2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj\n"
        "3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources\n"
        "<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >> endobj\n"
        f"4 0 obj << /Length {len(page_text)} >> stream\n{page_text}\nendstream endobj\n"
        "trailer << /Root 1 0 R >>\n%%EOF\n"
    ).encode()
