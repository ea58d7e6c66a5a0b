from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Queries take it as a parameter, so that tests can move the clock."""
    return datetime.now(UTC)
