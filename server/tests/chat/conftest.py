import pytest

from tests.support.chat import open_conversation


@pytest.fixture
def conversation_id(alice, bob):
    """The empty conversation of Alice and Bob."""
    return open_conversation(alice, bob)
