from clasp.providers import Providers
from dev.age_check import FakeAgeCheckService
from dev.billing import FakeReceiptVerifier
from dev.push import FakePushSender
from dev.settings import DevSettings


def create_fake_providers(settings: DevSettings) -> Providers:
    return Providers(
        age_check=FakeAgeCheckService(settings),
        receipt_verifier=FakeReceiptVerifier(),
        push_sender=FakePushSender(),
    )
