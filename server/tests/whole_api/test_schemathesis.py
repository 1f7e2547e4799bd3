import asyncio
import os
import sys

import pytest

from tests.dial_out.caller import CALL_ID
from tests.whole_api.resources import BLOB_KEY, GROUP_ID

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]
# They take no input, and every later request would get a 401.
TOKEN_REVOKING_OPERATIONS = "^(sign_out|delete_account)$"


@pytest.fixture
def run_schemathesis(server_port, owner, tmp_path):
    async def run_with_config(config, *arguments):
        (tmp_path / "schemathesis.toml").write_text(config)
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "schemathesis.cli", "run"),
            f"http://127.0.0.1:{server_port}/openapi.json",
            f"--header=Authorization: Bearer {owner.account.token}",
            f"--checks={','.join(CHECKS)}",
            f"--seed={os.environ.get('PROPERTY_SEED', 20270108)}",
            f"--max-examples={os.environ.get('PROPERTY_RUNS', 20)}",
            "--phases=examples,coverage,fuzzing",
            "--suppress-health-check=all",
            "--request-timeout=60",
            *arguments,
            cwd=tmp_path,
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        output, _ = await process.communicate()
        print(output.decode())
        return process.returncode

    return run_with_config


async def test_generated_requests_get_documented_responses(run_schemathesis, owner):
    exclusion = f"--exclude-operation-id-regex={TOKEN_REVOKING_OPERATIONS}"
    assert await run_schemathesis("", exclusion) == 0
    assert (await owner.get("/users/me")).is_success


async def test_requests_for_existing_resources_get_documented_responses(run_schemathesis, alice):
    config = f"""
        [parameters]
        blob_key = "{BLOB_KEY}"
        call_id = "{CALL_ID}"
        group_id = "{GROUP_ID}"
        user_id = "{alice.id}"
    """
    assert await run_schemathesis(config, "--include-path-regex=_(id|key)}") == 0
