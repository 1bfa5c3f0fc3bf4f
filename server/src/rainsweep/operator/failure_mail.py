"""Mails the operator once for each series of consecutive failures of a job."""

from datetime import timedelta

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.models import JobRunRow
from rainsweep.operator.settings import MailSettings
from rainsweep.runtime import Runtime

MIN_CONSECUTIVE_FAILURES = 3
SMTP_TIMEOUT_SECONDS = 20


async def mail_job_failures(runtime: Runtime, session: AsyncSession) -> JobResult:
    mail_settings = runtime.settings.operator.mail
    runs = await _load_unreported_failures(session)
    if mail_settings is None or not runs:
        return JobResult()
    await _send_failure_mail(mail_settings, runs)
    for run in runs:
        run.is_mailed = True
    return JobResult({"reported_job_count": len(runs)})


async def _load_unreported_failures(session: AsyncSession) -> list[JobRunRow]:
    """Return the newest run of each job whose current series of failures is long enough and has not been mailed."""
    last_success_id = func.coalesce(func.max(JobRunRow.id).filter(JobRunRow.error.is_(None)), 0).label("id")
    last_success = select(JobRunRow.job_name, last_success_id).group_by(JobRunRow.job_name).subquery()
    newest_failure_ids = (
        select(func.max(JobRunRow.id))
        .join(last_success, last_success.c.job_name == JobRunRow.job_name)
        .where(JobRunRow.id > last_success.c.id)
        .group_by(JobRunRow.job_name)
        .having(func.count() >= MIN_CONSECUTIVE_FAILURES, ~func.bool_or(JobRunRow.is_mailed))
    )
    statement = select(JobRunRow).where(JobRunRow.id.in_(newest_failure_ids)).order_by(JobRunRow.job_name)
    return list(await session.scalars(statement))


async def _send_failure_mail(settings: MailSettings, runs: list[JobRunRow]) -> None:
    entries = [
        f"Job: {run.job_name}\nStarted: {run.started_at.isoformat()}\nDuration: {run.duration_ms} ms\n"
        f"Error: {run.error}"
        for run in runs
    ]
    introduction = f"Each of these jobs has failed at least {MIN_CONSECUTIVE_FAILURES} runs in a row."
    message = MessageSchema(
        subject=f"Rainsweep job failing: {', '.join(run.job_name for run in runs)}",
        recipients=[settings.recipient],
        body="\n\n".join([introduction, *entries]),
        subtype=MessageType.plain,
    )
    connection = ConnectionConfig(
        MAIL_SERVER=settings.host,
        MAIL_PORT=settings.port,
        MAIL_STARTTLS=settings.encryption == "starttls",
        MAIL_SSL_TLS=settings.encryption == "tls",
        USE_CREDENTIALS=bool(settings.username),
        MAIL_USERNAME=settings.username,
        MAIL_PASSWORD=settings.password,
        MAIL_FROM=settings.sender,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    await FastMail(connection).send_message(message)


MAIL_JOB_FAILURES = Job(
    "mail_job_failures",
    timedelta(minutes=1),
    mail_job_failures,
    is_enabled=lambda settings: settings.operator.mail is not None,
)
