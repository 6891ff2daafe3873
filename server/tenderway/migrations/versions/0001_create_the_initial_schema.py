"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

SEARCH_INDEX_EXPRESSION = (
    "(patient_first_name || ' ' || patient_last_initial || '. ' || coalesce(claim_number, '')"
    " || ' ' || pickup_address || ' ' || pickup_area || ' ' || dest_address || ' ' || dest_area"
    " || ' ' || coalesce(invoice_number, '')) gin_trgm_ops"
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "auth_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("password_check", "password_reset", name="auth_attempt_kind"),
            nullable=False,
        ),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_attempts")),
    )
    op.create_index(
        op.f("ix_auth_attempts_client_address"), "auth_attempts", ["client_address"], unique=False
    )
    op.create_index(op.f("ix_auth_attempts_email"), "auth_attempts", ["email"], unique=False)
    op.create_table(
        "client_companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("dispatch_phone", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_companies")),
    )
    op.create_table(
        "outbox_broadcasts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("payload", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_broadcasts")),
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    op.create_index(
        op.f("ix_outbox_emails_next_attempt_at"), "outbox_emails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("provider", "staff", name="account_role"), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_accounts_client_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_index(
        op.f("ix_accounts_client_company_id_role"),
        "accounts",
        ["client_company_id", "role"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("staff_name", sa.String(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "appointment_created",
                "appointment_edited",
                "appointment_awarded",
                "appointment_cancelled",
                "appointment_rescheduled",
                "provider_replaced",
                "vehicle_changed",
                "step_recorded",
                "late_steps_reviewed",
                "patient_called",
                "invoice_accepted",
                "invoice_disputed",
                "provider_invited",
                "invitation_revoked",
                "provider_approved",
                "provider_edited",
                "provider_suspended",
                "provider_reinstated",
                "provider_erased",
                "staff_invited",
                "staff_removed",
                name="audit_action",
            ),
            nullable=False,
        ),
        sa.Column(
            "subject_type",
            sa.Enum("appointment", "invoice", "provider", "account", name="audit_subject_type"),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_label", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_audit_entries_client_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_client_company_id_action_created_at_id"),
        "audit_entries",
        ["client_company_id", "action", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_client_company_id_created_at_id"),
        "audit_entries",
        ["client_company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_table(
        "invoice_counters",
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_invoice_counters_client_company_id"),
        ),
        sa.PrimaryKeyConstraint("client_company_id", "year", name=op.f("pk_invoice_counters")),
    )
    op.create_table(
        "saved_locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("area", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_saved_locations_client_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_locations")),
        sa.UniqueConstraint(
            "client_company_id", "name", name=op.f("uq_saved_locations_client_company_id_name")
        ),
    )
    op.create_table(
        "credential_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_credential_documents_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credential_documents")),
    )
    op.create_index(
        op.f("ix_credential_documents_account_id"),
        "credential_documents",
        ["account_id"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("token_digest", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("company_name", sa.String(), nullable=True),
        sa.Column("contact_name", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column(
            "service_types",
            sa.ARRAY(sa.Enum("transport", "interpreting", name="provider_service")),
            nullable=False,
        ),
        sa.Column("languages", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_invitations_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_invitations_token_digest")),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_login_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(
        op.f("ix_login_sessions_account_id"), "login_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Uuid(), nullable=True),
        sa.Column("company_name", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column(
            "service_types",
            sa.ARRAY(sa.Enum("transport", "interpreting", name="provider_service")),
            nullable=False,
        ),
        sa.Column("languages", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("status", sa.Enum("active", "suspended", name="provider_status"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["auth_subject"], ["accounts.id"], name=op.f("fk_providers_auth_subject")
        ),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_providers_client_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_providers_auth_subject")),
    )
    op.create_index(
        op.f("ix_providers_client_company_id_company_name_id"),
        "providers",
        ["client_company_id", "company_name", "id"],
        unique=False,
    )
    op.create_table(
        "temporary_passwords",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("digest", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_temporary_passwords_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "digest", name=op.f("pk_temporary_passwords")),
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Enum("pending", "done", name="deletion_status"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_deletion_requests_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        "uq_deletion_requests_pending",
        "deletion_requests",
        ["provider_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("login_session_id", sa.Uuid(), nullable=True),
        sa.Column("push_handle", sa.String(), nullable=True),
        sa.Column("platform", sa.Enum("ios", "android", name="device_platform"), nullable=True),
        sa.Column("prefs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_sessions.id"],
            name=op.f("fk_devices_login_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_devices_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("login_session_id", name=op.f("uq_devices_login_session_id")),
    )
    op.create_index(
        op.f("ix_devices_provider_id_updated_at"),
        "devices",
        ["provider_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "offer_digest_states",
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("checked_through", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_email_allowed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_offer_digest_states_provider_id")
        ),
        sa.PrimaryKeyConstraint("provider_id", name=op.f("pk_offer_digest_states")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("digest", sa.String(), nullable=False),
        sa.Column("parent_digest", sa.String(), nullable=True),
        sa.Column("login_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_sessions.id"],
            name=op.f("fk_refresh_tokens_login_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_login_session_id"),
        "refresh_tokens",
        ["login_session_id"],
        unique=False,
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("make", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("color", sa.String(), nullable=False),
        sa.Column("plate", sa.String(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("wheelchair_accessible", sa.Boolean(), nullable=False),
        sa.Column("stretcher_capable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("capacity BETWEEN 1 AND 15", name=op.f("ck_vehicles_capacity")),
        sa.CheckConstraint("length(plate) BETWEEN 2 AND 10", name=op.f("ck_vehicles_plate")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_vehicles_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(op.f("ix_vehicles_provider_id"), "vehicles", ["provider_id"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "offered",
                "awarded",
                "en_route",
                "at_pickup",
                "on_board",
                "completed",
                "no_show",
                "cancelled",
                "expired",
                name="appointment_status",
            ),
            nullable=False,
        ),
        sa.Column(
            "service_type",
            sa.Enum("transport", "interpreting", "both", name="service_type"),
            nullable=False,
        ),
        sa.Column("language_code", sa.String(), nullable=True),
        sa.Column(
            "mobility",
            sa.Enum("ambulatory", "wheelchair", "stretcher", name="mobility"),
            nullable=False,
        ),
        sa.Column("session_duration_min", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("scheduled_pickup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_day_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_day_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bid_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("round_trip", sa.Boolean(), nullable=False),
        sa.Column("return_pickup_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pickup_address", sa.String(), nullable=False),
        sa.Column("pickup_area", sa.String(), nullable=False),
        sa.Column("pickup_lat", sa.Float(), nullable=False),
        sa.Column("pickup_lng", sa.Float(), nullable=False),
        sa.Column("dest_address", sa.String(), nullable=False),
        sa.Column("dest_area", sa.String(), nullable=False),
        sa.Column("dest_lat", sa.Float(), nullable=False),
        sa.Column("dest_lng", sa.Float(), nullable=False),
        sa.Column("route_polyline", sa.String(), nullable=False),
        sa.Column("is_route_estimated", sa.Boolean(), nullable=False),
        sa.Column("est_distance_km", sa.Float(), nullable=False),
        sa.Column("est_duration_min", sa.Integer(), nullable=False),
        sa.Column("patient_first_name", sa.String(), nullable=False),
        sa.Column("patient_last_initial", sa.String(), nullable=False),
        sa.Column("patient_email", sa.String(), nullable=True),
        sa.Column("patient_phone", sa.String(), nullable=True),
        sa.Column("patient_language", sa.String(), nullable=True),
        sa.Column("claim_number", sa.String(), nullable=True),
        sa.Column("driver_instructions", sa.String(), nullable=True),
        sa.Column("awarded_bid_id", sa.Uuid(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("awarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("award_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reminder_pending", sa.Boolean(), nullable=False),
        sa.Column("is_patient_notice_issued", sa.Boolean(), nullable=False),
        sa.Column("trip_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_point_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_tracking_gap_open", sa.Boolean(), nullable=False),
        sa.Column("has_unreviewed_late_steps", sa.Boolean(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invoice_number", sa.String(), nullable=True),
        sa.Column("cancel_reason", sa.String(), nullable=True),
        sa.Column("replaces_appointment_id", sa.Uuid(), nullable=True),
        sa.Column("excluded_provider_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint(
            "(awarded_bid_id IS NULL) = (provider_id IS NULL)", name=op.f("ck_appointments_award")
        ),
        sa.CheckConstraint(
            "bid_deadline <= scheduled_pickup_at", name=op.f("ck_appointments_deadline")
        ),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_appointments_client_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_appointments_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["replaces_appointment_id"],
            ["appointments.id"],
            name=op.f("fk_appointments_replaces_appointment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_appointments_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
        sa.UniqueConstraint(
            "replaces_appointment_id", name=op.f("uq_appointments_replaces_appointment_id")
        ),
    )
    op.create_index(
        op.f("ix_appointments_client_company_id_scheduled_pickup_at_id"),
        "appointments",
        ["client_company_id", "scheduled_pickup_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_provider_id_scheduled_pickup_at_id"),
        "appointments",
        ["provider_id", "scheduled_pickup_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_provider_id_status"),
        "appointments",
        ["provider_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_status_scheduled_pickup_at_id"),
        "appointments",
        ["status", "scheduled_pickup_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_appointments_unreviewed_late_steps",
        "appointments",
        ["client_company_id"],
        unique=False,
        postgresql_where=sa.text("has_unreviewed_late_steps"),
    )
    op.create_table(
        "bids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("placed", "withdrawn", "won", "lost", name="bid_status"),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents BETWEEN 100 AND 500000", name=op.f("ck_bids_amount")),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_bids_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_bids_provider_id")
        ),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_bids_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bids")),
        sa.UniqueConstraint(
            "appointment_id", "provider_id", name=op.f("uq_bids_appointment_id_provider_id")
        ),
    )
    op.create_index(
        op.f("ix_bids_provider_id_status"), "bids", ["provider_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_bids_provider_id_updated_at_id"),
        "bids",
        ["provider_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_bids_won",
        "bids",
        ["appointment_id"],
        unique=True,
        postgresql_where=sa.text("status = 'won'"),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("client_company_id", sa.Uuid(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("submitted", "accepted", "disputed", name="invoice_status"),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dispute_reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_invoices_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_company_id"],
            ["client_companies.id"],
            name=op.f("fk_invoices_client_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_invoices_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("appointment_id", name=op.f("uq_invoices_appointment_id")),
        sa.UniqueConstraint(
            "client_company_id", "number", name=op.f("uq_invoices_client_company_id_number")
        ),
    )
    op.create_index(
        op.f("ix_invoices_client_company_id_status_submitted_at_id"),
        "invoices",
        ["client_company_id", "status", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_client_company_id_submitted_at_id"),
        "invoices",
        ["client_company_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_provider_id_submitted_at_id"),
        "invoices",
        ["provider_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_offers_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_offers_provider_id")
        ),
        sa.PrimaryKeyConstraint("appointment_id", "provider_id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_provider_id_sent_at"), "offers", ["provider_id", "sent_at"], unique=False
    )
    op.create_table(
        "patient_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("vehicle", "cancelled", "rearranged", name="patient_notice_kind"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "sent", "needs_call", "called", "superseded", name="patient_notice_status"
            ),
            nullable=False,
        ),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("outbox_email_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_patient_notices_appointment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patient_notices")),
    )
    op.create_index(
        op.f("ix_patient_notices_appointment_id"),
        "patient_notices",
        ["appointment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_patient_notices_outbox_email_id"),
        "patient_notices",
        ["outbox_email_id"],
        unique=False,
    )
    op.create_index(op.f("ix_patient_notices_status"), "patient_notices", ["status"], unique=False)
    op.create_table(
        "track_points",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("accuracy_m", sa.Float(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_track_points_appointment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_track_points")),
        sa.UniqueConstraint(
            "appointment_id", "recorded_at", name=op.f("uq_track_points_appointment_id_recorded_at")
        ),
    )
    op.create_table(
        "trip_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "en_route",
                "at_pickup",
                "on_board",
                "at_destination",
                "no_show",
                "tracking_gap",
                name="trip_event_type",
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_clock_skew", sa.Boolean(), nullable=False),
        sa.Column("is_after_cancellation", sa.Boolean(), nullable=False),
        sa.Column("is_recorded_by_staff", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_trip_events_appointment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_events")),
    )
    op.create_index(
        op.f("ix_trip_events_appointment_id_at"),
        "trip_events",
        ["appointment_id", "at"],
        unique=False,
    )
    op.create_index(
        "uq_trip_events_step",
        "trip_events",
        ["appointment_id", "type"],
        unique=True,
        postgresql_where=sa.text("type <> 'tracking_gap'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "offer",
                "bid_won",
                "bid_lost",
                "offer_cancelled",
                "offer_expired",
                "reminder",
                "cancelled",
                "invoice_accepted",
                "invoice_disputed",
                name="notification_type",
            ),
            nullable=False,
        ),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_notifications_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_notifications_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_notifications_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", "provider_id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_provider_id_created_at_id"),
        "notifications",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_appointments_awarded_bid_id"), "appointments", "bids", ["awarded_bid_id"], ["id"]
    )
    op.create_index(
        "ix_appointments_search",
        "appointments",
        [sa.text(SEARCH_INDEX_EXPRESSION)],
        postgresql_using="gin",
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["provider_id"],
        postgresql_where=sa.text("read_at IS NULL"),
    )
