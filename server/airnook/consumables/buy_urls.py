from pydantic import HttpUrl, ValidationError


def normalize_buy_url(text: str) -> str | None:
    """Return `text` as an https URL, or None if it is not one. A missing scheme means https."""
    address = text.strip()
    try:
        url = HttpUrl(address if "://" in address else f"https://{address}")
    except ValidationError:
        return None
    has_credentials = url.username or url.password
    is_valid = url.scheme == "https" and "." in (url.host or "") and not has_credentials
    return str(url) if is_valid else None
