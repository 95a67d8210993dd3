import pytest


@pytest.fixture(autouse=True)
def create_test_admin(client):
    """The `client` fixture creates the admin that these tests sign in as."""
