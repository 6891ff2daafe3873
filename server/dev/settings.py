from pathlib import Path

from pydantic import EmailStr, HttpUrl, SecretStr

from tenderway.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Defaults for a developer's machine. Environment variables still override them."""

    database_url: str = "postgresql:///tenderway_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    jwt_secret: SecretStr = SecretStr("development-only-secret-with-32-or-more-characters")
    public_url: HttpUrl = HttpUrl("http://localhost:5174")
    upload_directory: Path = SERVER_DIRECTORY / "uploads"
    smtp_host: str = "localhost"
    mail_from: EmailStr = "notifications@example.com"
    # Advancing the clock replays hours of uploads within seconds.
    requests_per_minute: int = 60_000

    api_port: int = 8000
