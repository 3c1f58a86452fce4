"""The production entries, run as the processes that the image starts."""

import json
import os
import secrets
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2
import pytest

from tests.production.deployment_files import read_image_command

PHONE = "+79161234567"
TIMEOUT_SECONDS = 60


@dataclass
class ApiProcess:
    process: subprocess.Popen
    client: httpx2.Client
    log_path: Path

    def wait_for_log_entry(self, **expected_fields):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            for entry in map(json.loads, self.log_path.read_text().splitlines()):
                if expected_fields.items() <= entry.items():
                    return entry
            time.sleep(0.05)
        raise TimeoutError(f"No log entry has {expected_fields}")

    def wait_for_request_entry(self, response):
        return self.wait_for_log_entry(request_id=response.headers["X-Request-Id"])


@pytest.fixture(scope="module")
def environment(settings, tmp_path_factory):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": "https://koleya.test",
        "JWT_SECRET": secrets.token_hex(32),
        "CALL_IN_SECRET": secrets.token_hex(32),
        "CALL_IN_NUMBERS": "+74950000001,+74950000002",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
    }


@contextmanager
def start_api(environment, log_path):
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        command = [sys.executable, "-m", *read_image_command(), "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            command, env=environment, stderr=log_file, pass_fds=[listener.fileno()]
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        with httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            client.get("/ready").raise_for_status()
            yield ApiProcess(process, client, log_path)
    finally:
        process.terminate()
        process.wait()


@pytest.fixture(scope="module")
def api_process(environment, tmp_path_factory):
    with start_api(environment, tmp_path_factory.mktemp("logs") / "api.log") as api_process:
        yield api_process


def test_entries_load_no_dev_module(environment):
    script = "import sys, koleya.main, koleya.worker, koleya.cli; print('dev' in sys.modules)"
    output = subprocess.check_output([sys.executable, "-c", script], env=environment, text=True)
    assert output.strip() == "False"


def test_request_is_logged_with_its_operation_and_status(api_process):
    entry = api_process.wait_for_request_entry(api_process.client.get("/regions"))
    assert (entry["operation"], entry["status"]) == ("list_regions", 200)


def test_client_address_comes_from_trusted_proxy(api_process):
    response = api_process.client.get("/regions", headers={"X-Forwarded-For": "203.0.113.7"})
    assert api_process.wait_for_request_entry(response)["client_address"] == "203.0.113.7"


def test_sign_in_logs_no_phone_verification_id_or_token(api_process, environment):
    client = api_process.client
    verification = client.post("/auth/verifications", json={"phone": PHONE}).json()
    client.post(
        "/auth/calls",
        data={"caller": PHONE, "dialled": verification["callInNumber"]},
        headers={"X-Call-In-Secret": environment["CALL_IN_SECRET"]},
    )
    access_token = client.get(f"/auth/verifications/{verification['id']}").json()["accessToken"]
    invite_token = secrets.token_urlsafe(16)
    response = client.get(
        f"/trips/{verification['id']}",
        params={"inviteToken": invite_token},
        headers={"Authorization": f"Bearer {access_token}"},
    )
    api_process.wait_for_request_entry(response)

    log_text = api_process.log_path.read_text()
    sensitive_values = [PHONE[2:], verification["id"], access_token, invite_token]
    assert [value for value in sensitive_values if value in log_text] == []


def test_request_in_progress_completes_after_sigterm(environment, tmp_path):
    with start_api(environment, tmp_path / "api.log") as api_process:

        def send_body_during_shutdown():
            yield b'{"phone": '
            api_process.process.terminate()
            api_process.wait_for_log_entry(message="Shutting down")
            yield b'"+79167654321"}'

        response = api_process.client.post(
            "/auth/verifications",
            content=send_body_during_shutdown(),
            headers={"Content-Type": "application/json"},
        )
    assert response.status_code == 201
