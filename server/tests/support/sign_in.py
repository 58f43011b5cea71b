import re
from email import message_from_bytes, policy

from railsight.auth.tasks import send_sign_in_code

EMAIL = "player@example.com"


class Mailbox:
    """An aiosmtpd handler that collects messages."""

    def __init__(self):
        self.messages = []
        self.pending_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.pending_failure_count:
            self.pending_failure_count -= 1
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content())[0]


class SignInFlow:
    """Drives the sign-in routes and runs the mail task in place of a worker."""

    def __init__(self, client, database, mailbox):
        self.client = client
        self.database = database
        self.mailbox = mailbox

    def request_code(self, email=EMAIL, language="en", client_ip="192.0.2.1"):
        return self.client.post(
            "/auth/request-code",
            json={"email": email, "language": language},
            headers={"X-Forwarded-For": client_ip},
        )

    def run_mail_task(self):
        [(code_id,)] = self.database.execute("SELECT max(id) FROM sign_in_codes")
        send_sign_in_code.apply([code_id]).get()

    def receive_code(self, email=EMAIL, language="en"):
        self.request_code(email, language).raise_for_status()
        self.run_mail_task()
        return self.mailbox.get_latest_code()

    def verify_code(self, code, email=EMAIL):
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def submit_incorrect_codes(self, code, attempt_count):
        incorrect_code = "000001" if code == "000000" else "000000"
        return [self.verify_code(incorrect_code) for _ in range(attempt_count)]

    def advance_time(self, seconds):
        self.database.execute(
            "UPDATE sign_in_codes SET created_at = created_at - make_interval(secs => %s)",
            [seconds],
        )
