"""In-memory gateways that record what the server sends."""

from airnook.gateways.device_cloud import MessageBatch


class FakeDeviceCloud:
    def __init__(self):
        self.waiting_messages = []
        self.acknowledged_batch_count = 0
        self.claimed_addresses = []
        self.polled_addresses = []
        self.sent_commands = []

    def receive_batch(self, timeout_seconds):
        messages, self.waiting_messages = self.waiting_messages, []
        return MessageBatch(messages, is_caught_up=True)

    def acknowledge_batch(self):
        self.acknowledged_batch_count += 1

    def claim_device(self, address):
        self.claimed_addresses.append(address)

    def request_reports(self, addresses):
        self.polled_addresses.extend(addresses)

    def send_command(self, address, command):
        self.sent_commands.append((address, command))


class FakePushSender:
    def __init__(self):
        self.sent_notifications = []

    def send_notification(self, push_token, notification):
        self.sent_notifications.append((push_token, notification))

    def get_notifications(self, account):
        return [item for token, item in self.sent_notifications if token == account.push_token]


class FakeMailSender:
    def __init__(self):
        self.sent_mails = []
        self.remaining_failure_count = 0

    def send_mail(self, recipient, subject, body):
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            raise ConnectionRefusedError("The mail server is down")
        self.sent_mails.append({"recipient": recipient, "subject": subject, "body": body})


class SocketRecorder:
    def __init__(self):
        self.emitted_events = []
        self.disconnected_socket_ids = []

    def emit(self, name, payload, to):
        self.emitted_events.append((name, payload, [to] if isinstance(to, str) else to))

    def disconnect(self, socket_id, namespace):
        self.disconnected_socket_ids.append(socket_id)

    def get_payloads(self, account, name):
        return [
            payload
            for event_name, payload, socket_ids in self.emitted_events
            if event_name == name and account.socket_id in socket_ids
        ]
