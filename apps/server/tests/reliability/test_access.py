import pytest

from tests.reliability.dataset import create_dataset
from tests.reliability.operations import OPERATIONS, ROLES_BY_OPERATION, RULES

SIGN_OUT_OPERATIONS = {"delete_account", "revoke_session"}
ACCESS_ERROR_CODES = {"unauthenticated", "forbidden", "not_found"}

# These name a store or a branch, and then one of its rows.
NESTED_OPERATIONS = [
    name
    for name, operation in OPERATIONS.items()
    if operation.path.count("{") > 1
    and {"store_id", "branch_id"} & set(operation.list_parameter_names("path"))
]
TABLES_BY_NESTED_DELETE = {
    "delete_invitation": "invitations",
    "delete_promotion": "promotions",
    "delete_time_off": "time_off",
    "revoke_staff_role": "staff_roles",
}
DESTRUCTIVE_OPERATIONS = {*SIGN_OUT_OPERATIONS, *TABLES_BY_NESTED_DELETE}


async def is_role_allowed(dataset, operation, role):
    """A request that a business rule refuses has passed the access check."""
    client = dataset.clients_by_role[role]
    response = await operation.send_request(client, operation.build_inputs(dataset))
    error_code = response.json()["code"] if response.is_error else None
    assert not response.is_server_error, response.text
    assert error_code != "validation_failed", response.text
    return error_code not in ACCESS_ERROR_CODES


async def list_allowed_roles(dataset, name):
    roles = dataset.clients_by_role
    return {role for role in roles if await is_role_allowed(dataset, OPERATIONS[name], role)}


async def send_through_other_store(dataset, name):
    inputs = OPERATIONS[name].build_inputs(dataset)
    inputs["path"] |= dataset.other_ids
    return await OPERATIONS[name].send_request(dataset.clients_by_role["other_owner"], inputs)


def count_rows(database, table):
    return database.execute(f"SELECT count(*) FROM {table}").fetchone()


@pytest.fixture(scope="module")
async def unmodified_dataset(factory, database):
    return await create_dataset(factory, database)


@pytest.fixture(scope="module")
async def datasets_by_role(dataset, factory, database):
    """Gives each role rows of its own to delete."""
    return {role: await create_dataset(factory, database) for role in dataset.clients_by_role}


def test_matrix_has_one_entry_for_each_operation():
    names = [name for rule in RULES for name in rule["operations"]]

    assert sorted(names) == sorted(OPERATIONS)


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - DESTRUCTIVE_OPERATIONS))
async def test_operation_allows_only_listed_roles(dataset, name):
    assert await list_allowed_roles(dataset, name) == set(ROLES_BY_OPERATION[name])


@pytest.mark.parametrize("name", TABLES_BY_NESTED_DELETE)
async def test_delete_operation_allows_only_listed_roles(datasets_by_role, name):
    allowed_roles = {
        role
        for role, dataset in datasets_by_role.items()
        if await is_role_allowed(dataset, OPERATIONS[name], role)
    }

    assert allowed_roles == set(ROLES_BY_OPERATION[name])


@pytest.mark.parametrize("name", sorted(SIGN_OUT_OPERATIONS))
async def test_sign_out_operation_allows_only_listed_roles(factory, database, name):
    dataset = await create_dataset(factory, database)

    assert await list_allowed_roles(dataset, name) == set(ROLES_BY_OPERATION[name])


@pytest.mark.parametrize("name", sorted(NESTED_OPERATIONS - TABLES_BY_NESTED_DELETE.keys()))
async def test_row_is_not_found_through_another_store(unmodified_dataset, name):
    response = await send_through_other_store(unmodified_dataset, name)

    assert response.json()["code"] in {"not_found", "voucher_not_found"}


@pytest.mark.parametrize(("name", "table"), TABLES_BY_NESTED_DELETE.items())
async def test_row_is_not_deleted_through_another_store(unmodified_dataset, database, name, table):
    row_count = count_rows(database, table)

    await send_through_other_store(unmodified_dataset, name)

    assert count_rows(database, table) == row_count


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json"])
async def test_api_documentation_is_not_served(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 404
