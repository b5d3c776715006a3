import asyncio
import json
import sys

from tests.reliability.operations import OPENAPI_PATH

OPTIONS = [
    "--seed=1",
    "--phases=fuzzing",
    "--max-examples=5",
    "--checks=not_a_server_error,response_schema_conformance",
    "--exclude-operation-id=revoke_session",
    "--max-redirects=0",
    "--generation-database=none",
    "--suppress-health-check=all",
    "--warnings=off",
    "--no-shrink",
]


def write_config(directory, dataset):
    """With the ids of real rows, generated requests pass the access checks."""
    lines = [f'"path.{name}" = {json.dumps(value)}' for name, value in dataset.ids.items()]
    (directory / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))


async def test_generated_requests_cause_no_server_error(server, dataset, tmp_path):
    write_config(tmp_path, dataset)
    header = f"Authorization: Bearer {dataset.clients_by_role['owner'].token}"
    arguments = ["run", OPENAPI_PATH, "--url", server.url, "--header", header, *OPTIONS]

    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "schemathesis.cli", *arguments],
        cwd=tmp_path,
        env={},
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
