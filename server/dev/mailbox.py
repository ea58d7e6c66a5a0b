"""The stand-in mail sender: prints each message and keeps the latest ones in Redis."""

import json

import redis

from airnook.settings import Settings

MAX_KEPT_MAILS = 500


class ConsoleMailSender:
    def __init__(self, settings: Settings) -> None:
        self._redis = redis.Redis.from_url(settings.redis_url)
        self._key = f"{settings.redis_key_prefix}:mailbox"

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)
        mail = {"recipient": recipient, "subject": subject, "body": body}
        self._redis.lpush(self._key, json.dumps(mail))
        self._redis.ltrim(self._key, 0, MAX_KEPT_MAILS - 1)

    def list_mails(self, recipient: str) -> list[dict[str, str]]:
        """Return the messages to `recipient`, newest first."""
        mails = map(json.loads, self._redis.lrange(self._key, 0, -1))
        return [mail for mail in mails if mail["recipient"] == recipient.lower()]
