from io import StringIO
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from alembic import command
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from dev.database import build_alembic_config
from tamnat.accounts.models import SocketConnection
from tamnat.config import ProductionSettings
from tamnat.transaction import begin_transaction
from tests.helpers import get_error


async def test_health_check_reaches_database(anonymous_client):
    assert await anonymous_client.get_json("/health") == {"isHealthy": True}


def test_migrations_match_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


@pytest.mark.parametrize("name", ["secret_key", "database_url"])
def test_production_setting_is_required(name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=f"{name}\n  Field required"):
        ProductionSettings(_env_file=None)


async def test_unknown_path_returns_error_code(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_validation_error_names_field(customer_client):
    response = await customer_client.put("/me", json={"name": "", "phone": "0812345678"})

    assert response.json()["message"].startswith("body.name: ")


async def test_failed_commit_runs_no_effect(context):
    effect = AsyncMock()

    async def commit_invalid_row():
        async with begin_transaction(context) as transaction:
            transaction.session.add(SocketConnection(socket_id="a", session_id=uuid4()))
            transaction.run_after_commit(effect)

    with pytest.raises(IntegrityError):
        await commit_invalid_row()
    effect.assert_not_called()
