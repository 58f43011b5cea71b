"""A local SMTP server that prints each message and saves it as JSON in `MAIL_DIRECTORY`."""

import asyncio
import json
import os
import time
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintingHandler:
    def __init__(self, mail_directory: Path) -> None:
        self.mail_directory = mail_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {"to": message["To"], "subject": message["Subject"], "body": message.get_content()}
        print("To: {to}\nSubject: {subject}\n\n{body}".format(**mail), flush=True)
        # The rename is atomic, so a reader never sees a partial file.
        partial_path = self.mail_directory / f"{time.time_ns()}.partial"
        partial_path.write_text(json.dumps(mail))
        partial_path.rename(partial_path.with_suffix(".json"))
        return "250 OK"


async def serve_smtp(host: str, port: int, handler: PrintingHandler) -> None:
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(handler, hostname="localhost"), host, port)
    await server.serve_forever()


def main() -> None:
    handler = PrintingHandler(Path(os.environ["MAIL_DIRECTORY"]))
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(os.environ["SMTP_HOST"], int(os.environ["SMTP_PORT"]), handler))


if __name__ == "__main__":
    main()
