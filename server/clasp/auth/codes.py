"""One-time codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.auth.models import EmailCode
from clasp.clock import get_current_time
from clasp.errors import ApiError, UnavailableError
from clasp.mail import send_mail
from clasp.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit
from clasp.runtime import Runtime, get_runtime
from clasp.signing import compute_keyed_hash
from clasp.translations import translate_text
from clasp.users.models import Language

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
ADDRESS_LIMIT = RateLimit("code_per_address", 5, timedelta(hours=1))
SIGN_IN_PURPOSE = "sign_in"


def store_code(session: Session, *, email: str, purpose: str, client_ip: str) -> str:
    settings = get_runtime(session).settings
    ip_limit = RateLimit("code_per_ip", settings.code_requests_per_ip_per_hour, timedelta(hours=1))
    consume_rate_limit(session, ip_limit, client_ip)
    consume_rate_limit(session, ADDRESS_LIMIT, email)

    code = f"{secrets.randbelow(10**6):06d}"
    subject_hash = compute_keyed_hash(settings, purpose, email)
    values = {
        "code_hash": compute_keyed_hash(settings, subject_hash, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    session.execute(
        insert(EmailCode)
        .values(subject_hash=subject_hash, **values)
        .on_conflict_do_update(index_elements=[EmailCode.subject_hash], set_=values)
    )
    return code


async def send_code(
    runtime: Runtime, *, email: str, purpose: str, language: Language, client_ip: str
) -> None:
    """Replace the address's code for `purpose`. No connection is held during SMTP delivery."""
    code = await runtime.run_transaction(
        lambda session: store_code(session, email=email, purpose=purpose, client_ip=client_ip)
    )
    try:
        await send_mail(
            runtime.settings,
            recipient=email,
            subject=translate_text(language, "mail", "codeSubject"),
            body=translate_text(language, "mail", "codeBody", code=code),
        )
    except UnavailableError:
        await runtime.run_transaction(
            lambda session: refund_rate_limit(session, ADDRESS_LIMIT, email)
        )
        raise


def consume_code(session: Session, *, email: str, purpose: str, code: str) -> None:
    """Delete the matching code, or commit the failed attempt and raise."""
    settings = get_runtime(session).settings
    subject_hash = compute_keyed_hash(settings, purpose, email)
    stored_code = session.get(EmailCode, subject_hash, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise create_invalid_code_error()
    code_hash = compute_keyed_hash(settings, subject_hash, code)
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        session.commit()
        raise create_invalid_code_error()
    session.delete(stored_code)


def create_invalid_code_error() -> ApiError:
    return ApiError("invalid_code", "The code is wrong or has expired.")
