from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import text

from tenderway.api.callers import AnonymousCaller
from tenderway.core.errors import ErrorCode, UnavailableError
from tenderway.runtime import Runtime
from tenderway.system.schemas import Rules

router = APIRouter(tags=["system"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health() -> None:
    """Succeeds while the process runs. The app uses it to detect connectivity."""


@router.get("/ready", status_code=204)
async def check_readiness(caller: AnonymousCaller) -> None:
    """Succeeds when PostgreSQL and Redis both answer."""
    await caller.run(_ping_backends)


@router.get("/rules")
async def get_rules() -> Rules:
    return Rules()


def _ping_backends(runtime: Runtime) -> None:
    with runtime.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
    try:
        runtime.redis.ping()
    except RedisError:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable") from None
