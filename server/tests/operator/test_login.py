import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from dev.operator_login import TEST_OPERATOR_PASSWORD
from rainsweep.cli import cli
from rainsweep.operator.passwords import verify_password
from rainsweep.operator.settings import OperatorSettings

LOG_PATHS = ["/operator/alerts", "/operator/jobs"]


async def sign_in(client, password):
    return await client.post("/operator/sessions", json={"password": password})


@pytest.mark.parametrize("path", LOG_PATHS)
async def test_log_needs_a_login(client, path):
    assert (await client.get(path)).status_code == 401


@pytest.mark.parametrize("path", LOG_PATHS)
async def test_device_token_does_not_open_a_log(client, device, path):
    assert (await client.get(path, headers=device.headers)).status_code == 401


@pytest.mark.parametrize("password", ["incorrect", "", "\x00"])
async def test_incorrect_password_is_refused(client, password):
    assert (await sign_in(client, password)).json()["code"] == "invalid_password"


async def test_very_long_password_is_refused_before_hashing(client):
    assert (await sign_in(client, "x" * 5000)).status_code == 422


async def test_sixth_attempt_in_a_minute_is_refused_even_if_correct(client):
    for _ in range(5):
        await sign_in(client, "incorrect")

    assert (await sign_in(client, TEST_OPERATOR_PASSWORD)).status_code == 429


async def test_session_ends_after_eight_hours(client, clock):
    clock.advance_time(hours=-8, minutes=-1)
    token = (await sign_in(client, TEST_OPERATOR_PASSWORD)).json()["token"]

    assert (await client.get("/operator/jobs", headers={"Authorization": f"Bearer {token}"})).status_code == 401


async def test_there_is_no_default_login(client, settings):
    settings.operator = OperatorSettings()

    assert (await sign_in(client, TEST_OPERATOR_PASSWORD)).json()["code"] == "login_not_configured"


def test_plain_password_is_refused_as_a_hash():
    with pytest.raises(ValidationError, match="rainsweep hash-password"):
        OperatorSettings(password_hash="a plain password")


def test_command_prints_a_hash_of_the_password():
    result = CliRunner().invoke(cli, ["hash-password"], input="correct horse battery\n" * 2)

    assert verify_password("correct horse battery", result.stdout.strip())


def test_command_refuses_a_short_password():
    result = CliRunner().invoke(cli, ["hash-password"], input="short\n" * 2)

    assert result.exit_code == 2
    assert "12 to 256 characters" in result.stderr
