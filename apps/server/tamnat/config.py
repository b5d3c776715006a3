"""Settings, read from the environment."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """What `create_app` needs, whichever adapters it receives."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: PositiveInt = 20
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    cors_origins: list[str] = []
    redis_url: str | None = None
    line_return_url_prefixes: list[str] = ["tamnat://line-callback"]


class ProductionSettings(Settings):
    """Adds what the production adapters and the HTTP server need."""

    model_config = SettingsConfigDict(env_file=".env")

    listen_host: str = "127.0.0.1"
    port: int = 8000
    worker_count: PositiveInt = 1
    trusted_proxy_ips: str = "127.0.0.1"

    media_directory: Path

    line_api_url: str = "https://api.line.me"
    line_channel_id: str
    line_channel_secret: SecretStr
    liff_channel_secrets: dict[str, SecretStr] = {}

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str

    upstream_timeout_seconds: PositiveFloat = 8

    @model_validator(mode="after")
    def validate_worker_count(self) -> Self:
        if self.worker_count > 1 and self.redis_url is None:
            raise ValueError(f"WORKER_COUNT={self.worker_count} requires REDIS_URL")
        return self
