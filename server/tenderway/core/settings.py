from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    redis_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    upload_directory: Path
    website_directory: Path | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    routing_url: HttpUrl | None = None
    geocoder_url: HttpUrl | None = None
    map_tile_url: str | None = None
    map_attribution: str | None = None

    # Also the number of request threads. More of them lose throughput by contending for the GIL.
    database_pool_size: int = Field(default=5, ge=1)
    requests_per_minute: int = Field(default=1200, ge=1)

    def build_website_url(self, path: str) -> str:
        return f"{str(self.public_url).rstrip('/')}{WEBSITE_BASE_PATH}/{path}"


WEBSITE_BASE_PATH = "/portal"
