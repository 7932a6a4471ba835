"""Shortens the path of frequent routes through the thread pool."""

from collections.abc import Awaitable, Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from starlette.concurrency import run_in_threadpool

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_one_thread(
    endpoint: Callable[Parameters, Result],
) -> Callable[Parameters, Awaitable[Result]]:
    """Decorate a synchronous `endpoint` that returns a finished response model.

    FastAPI would use the thread pool a second time to validate the result, which takes longer than
    the validation.
    """

    @wraps(endpoint)
    async def call_endpoint(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        return await run_in_threadpool(endpoint, *args, **kwargs)

    return call_endpoint
