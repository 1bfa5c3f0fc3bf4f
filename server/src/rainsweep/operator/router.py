from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from limits import RateLimitItemPerMinute
from sqlalchemy import case, select

from rainsweep.alerts.models import AlertEventRow, AlertKind
from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.api.paging import RequestedPage, load_page
from rainsweep.api.rate_limit import enforce_rate_limit, get_client_address
from rainsweep.jobs.models import JobRunRow
from rainsweep.operator.auth import create_operator_session, require_operator
from rainsweep.operator.schemas import AlertLog, DeliveryState, JobLog, OperatorLogin, OperatorSession

LOGIN_LIMIT = RateLimitItemPerMinute(5)

DELIVERY_STATE = case(
    (AlertEventRow.acknowledged_at.is_not(None), "delivered"),
    (AlertEventRow.is_expired, "expired"),
    (AlertEventRow.sent_at.is_not(None), "sent"),
    else_="unsent",
).label("state")

router = APIRouter(prefix="/operator", tags=["operator"])


@router.post("/sessions", status_code=201)
async def sign_in_operator(login: OperatorLogin, request: Request, runtime: CurrentRuntime) -> OperatorSession:
    enforce_rate_limit(runtime, LOGIN_LIMIT, "operator_login", get_client_address(request))
    return await create_operator_session(runtime, login.password)


@router.get("/alerts", dependencies=[Depends(require_operator)])
async def get_alert_log(
    session: RequestSession,
    page: RequestedPage,
    kind: AlertKind | None = None,
    state: DeliveryState | None = None,
    device_id: Annotated[UUID | None, Query(alias="deviceId")] = None,
) -> AlertLog:
    """Newest first."""
    statement = select(*AlertEventRow.__table__.columns, DELIVERY_STATE)
    if kind:
        statement = statement.where(AlertEventRow.kind == kind)
    if state:
        statement = statement.where(DELIVERY_STATE.in_([state]))
    if device_id:
        statement = statement.where(AlertEventRow.device_id == device_id)
    rows, next_cursor = await load_page(session, statement, AlertEventRow.sequence_number, page)
    return AlertLog(entries=rows, next_cursor=next_cursor)


@router.get("/jobs", dependencies=[Depends(require_operator)])
async def get_job_log(
    session: RequestSession,
    page: RequestedPage,
    job_name: Annotated[str | None, Query(alias="jobName", pattern="^[a-z0-9_]{1,64}$")] = None,
    only_failed: Annotated[bool, Query(alias="onlyFailed")] = False,
) -> JobLog:
    """Newest first."""
    statement = select(*JobRunRow.__table__.columns)
    if job_name:
        statement = statement.where(JobRunRow.job_name == job_name)
    if only_failed:
        statement = statement.where(JobRunRow.error.is_not(None))
    rows, next_cursor = await load_page(session, statement, JobRunRow.id, page)
    return JobLog(entries=rows, next_cursor=next_cursor)
