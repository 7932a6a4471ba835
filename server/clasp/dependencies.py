"""FastAPI dependencies for the runtime and the request's transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from clasp.database import MAX_CONCURRENT_REQUESTS
from clasp.runtime import Runtime


async def get_app_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_app_runtime)]


async def open_request_session(request: Request) -> AsyncIterator[Session]:
    """Each statement of a GET request commits by itself. Any other request is one transaction."""
    runtime: Runtime = request.app.state.runtime
    if request.method == "GET":
        with runtime.create_autocommit_session() as session:
            yield session
            # Needs no round trip, and therefore no thread.
            session.commit()
        return

    session = runtime.create_session()
    try:
        yield session
        await run_in_threadpool(session.commit)
    except BaseException:
        await run_in_threadpool(session.close)
        raise
    session.close()


# scope="function" commits before the response is sent. max_concurrency keeps requests that wait
# for a connection from occupying the threads that connection holders need to finish.
RequestSession = Annotated[
    Session,
    Depends(open_request_session, scope="function", max_concurrency=MAX_CONCURRENT_REQUESTS),
]
