"""External services. An entry point passes implementations to the API and the worker."""

from dataclasses import dataclass
from pkgutil import resolve_name

from clasp.age_check.provider import AgeCheckService
from clasp.billing.provider import ReceiptVerifier
from clasp.notifications.provider import PushSender
from clasp.settings import Settings


@dataclass(frozen=True)
class Providers:
    age_check: AgeCheckService
    receipt_verifier: ReceiptVerifier | None = None
    push_sender: PushSender | None = None


def load_providers(settings: Settings) -> Providers:
    """Instantiate the providers whose import paths are named in `settings`."""
    if settings.age_check_service is None:
        raise RuntimeError("AGE_CHECK_SERVICE must name a factory as 'package.module:factory'")
    verifier_path, sender_path = settings.receipt_verifier, settings.push_sender
    return Providers(
        age_check=resolve_name(settings.age_check_service)(settings),
        receipt_verifier=resolve_name(verifier_path)(settings) if verifier_path else None,
        push_sender=resolve_name(sender_path)(settings) if sender_path else None,
    )
