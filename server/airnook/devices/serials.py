import re
import unicodedata

SEPARATOR_PATTERN = re.compile(r"[\s:\-\u2010-\u2015\u2212\u200b\ufeff]")
IEEE_PREFIX_PATTERN = re.compile(r"^0X(?=[0-9A-F]{16}$)")


def normalize_serial(serial: str) -> str:
    """Drop case, spaces, colons, hyphens, and the `0x` of a Zigbee IEEE address."""
    compact_serial = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", serial)).upper()
    return IEEE_PREFIX_PATTERN.sub("", compact_serial)
