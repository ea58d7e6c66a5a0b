"""Log output for production: standard error, with credentials removed."""

import logging
import re
from urllib.parse import unquote

from airnook.production.settings import ProductionSettings

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
REDACTED_TEXT = "[redacted]"
URL_PASSWORD_PATTERN = re.compile(r"://[^:/@\s]*:([^/\s]+)@")
TOKEN_PATTERN = r"eyJ[\w-]+\.[\w-]+\.[\w-]+"
# A shorter password could be an ordinary word, and is removed only where it stands in a URL.
MIN_SECRET_LENGTH = 8
# These log each job or request at INFO.
VERBOSE_LOGGER_NAMES = ("celery", "httpx")


class RedactingFormatter(logging.Formatter):
    """Airnook logs no secret itself; this covers the messages and tracebacks of libraries."""

    def __init__(self, settings: ProductionSettings) -> None:
        super().__init__(LOG_FORMAT)
        urls = [settings.database_url, settings.redis_url, settings.mqtt_url, settings.smtp_url]
        passwords = [item for url in urls for item in URL_PASSWORD_PATTERN.findall(url or "")]
        secrets = {settings.secret_key.get_secret_value(), *passwords, *map(unquote, passwords)}
        patterns = [re.escape(secret) for secret in secrets if len(secret) >= MIN_SECRET_LENGTH]
        self.secret_pattern = re.compile("|".join([TOKEN_PATTERN, *patterns]))

    def format(self, record: logging.LogRecord) -> str:
        text = URL_PASSWORD_PATTERN.sub(f"://{REDACTED_TEXT}@", super().format(record))
        return self.secret_pattern.sub(REDACTED_TEXT, text)


def configure_logging(settings: ProductionSettings) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(settings))
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
