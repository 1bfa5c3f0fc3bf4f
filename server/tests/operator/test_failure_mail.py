import asyncio
from datetime import timedelta

import pytest

from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.runner import run_job
from rainsweep.operator.failure_mail import MAIL_JOB_FAILURES
from rainsweep.operator.settings import MailSettings, OperatorSettings
from tests.support.smtp import FakeSmtpServer


async def raise_error(runtime, session):
    raise ValueError("<b>bad body</b>")


async def return_result(runtime, session):
    return JobResult()


FAILURE = Job("ingest_example", timedelta(minutes=1), raise_error)
SUCCESS = Job("ingest_example", timedelta(minutes=1), return_result)


@pytest.fixture
async def smtp(settings):
    smtp = FakeSmtpServer()
    async with await asyncio.start_server(smtp.handle_connection, "127.0.0.1") as server:
        host, port = server.sockets[0].getsockname()
        addresses = {"sender": "server@example.com", "recipient": "operator@example.com"}
        settings.operator = OperatorSettings(mail=MailSettings(host=host, port=port, encryption="none", **addresses))
        yield smtp


async def run_with_mail_job(runtime, *jobs):
    for job in jobs:
        await run_job(runtime, job)
        await run_job(runtime, MAIL_JOB_FAILURES)


@pytest.mark.parametrize(
    ("runs", "expected_count"),
    [
        pytest.param([FAILURE, FAILURE, SUCCESS, FAILURE], 0, id="interrupted series"),
        pytest.param([SUCCESS, *[FAILURE] * 7], 1, id="long series"),
        pytest.param([*[FAILURE] * 3, SUCCESS, *[FAILURE] * 3], 2, id="two series"),
    ],
)
async def test_each_series_of_three_failures_is_mailed_once(runtime, smtp, runs, expected_count):
    await run_with_mail_job(runtime, *runs)

    assert len(smtp.messages) == expected_count


async def test_mail_quotes_the_log_entry_as_plain_text(runtime, smtp):
    await run_with_mail_job(runtime, *[FAILURE] * 3)

    [message] = smtp.messages
    assert message["Subject"] == "Rainsweep job failing: ingest_example"
    assert "Error: ValueError: <b>bad body</b>" in message.get_body(["plain"]).get_content()


async def test_mail_is_retried_after_an_smtp_outage(runtime, smtp):
    smtp.is_available = False
    await run_with_mail_job(runtime, *[FAILURE] * 3)

    smtp.is_available = True
    await run_job(runtime, MAIL_JOB_FAILURES)

    assert len(smtp.messages) == 1


def test_job_is_disabled_without_smtp_settings(settings):
    assert not MAIL_JOB_FAILURES.is_enabled(settings)
