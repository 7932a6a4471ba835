from clasp.providers import Providers
from clasp.settings import Settings
from dev.age_check import FakeAgeCheckService
from dev.billing import FakeReceiptVerifier
from dev.push import FakePushSender
from dev.settings import DevSettings


def create_fake_age_check(settings: Settings) -> FakeAgeCheckService:
    """A factory that AGE_CHECK_SERVICE can name, to run the release entry points locally."""
    return FakeAgeCheckService(DevSettings())


def create_fake_providers(settings: DevSettings) -> Providers:
    return Providers(
        age_check=FakeAgeCheckService(settings),
        receipt_verifier=FakeReceiptVerifier(),
        push_sender=FakePushSender(),
    )
