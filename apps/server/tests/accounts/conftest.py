import pytest

from tamnat.config import ProductionSettings


@pytest.fixture
def production_settings(tmp_path):
    return ProductionSettings(
        _env_file=None,
        database_url="postgresql:///unused",
        secret_key="s" * 32,
        public_url="https://api.example.com",
        media_directory=tmp_path,
        line_channel_id="1000",
        line_channel_secret="login-secret",
        liff_channel_secrets={"2000": "liff-secret"},
        smtp_host="127.0.0.1",
        smtp_security="none",
        smtp_sender="Tamnat <no-reply@example.com>",
    )
