import base64
import json
import os

import pytest
from aiosmtplib import SMTPException

from railsight.auth.tasks import send_sign_in_code
from railsight.maintenance.tasks import delete_expired_rows
from tests.support.sign_in import EMAIL
from tools.processes import run_python_module, wait_until


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "sign-in code"), ("tr", "giriş kodunuz"), ("ko", "인증 코드"), ("vi", "mã đăng nhập")],
)
def test_mail_is_in_the_requested_language(sign_in, mailbox, language, expected_text):
    sign_in.receive_code(language=language)

    assert expected_text in mailbox.messages[0]["Subject"]


def test_mail_has_the_configured_sender_and_one_recipient(sign_in, mailbox):
    sign_in.receive_code()

    [message] = mailbox.messages
    assert (message["From"], message["To"]) == ("Railsight <sign-in@example.com>", EMAIL)


def test_database_stores_only_a_hash_of_the_code(sign_in, database):
    code = sign_in.receive_code()

    [(code_hash,)] = database.execute("SELECT code_hash FROM sign_in_codes")
    assert code_hash.startswith("$pbkdf2-sha256$50000$")
    assert code not in code_hash


def test_broker_message_contains_only_the_row_id(sign_in, database):
    sign_in.request_code()

    [(code_id,)] = database.execute("SELECT id FROM sign_in_codes")
    [(payload,)] = database.execute("SELECT payload FROM kombu_message ORDER BY id DESC LIMIT 1")
    assert json.loads(base64.b64decode(json.loads(payload)["body"]))[:2] == [[code_id], {}]


def test_smtp_failure_is_retried(sign_in, mailbox):
    mailbox.pending_failure_count = 2

    assert sign_in.verify_code(sign_in.receive_code()).is_success


def test_starttls_setting_never_sends_in_plain_text(sign_in, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_security", "starttls")
    monkeypatch.setattr(send_sign_in_code, "max_retries", 0)

    with pytest.raises(SMTPException, match="STARTTLS"):
        sign_in.receive_code()


def test_expired_request_is_not_mailed(sign_in, mailbox):
    sign_in.request_code()
    sign_in.advance_time(600)

    sign_in.run_mail_task()

    assert mailbox.messages == []


def test_worker_process_mails_the_code(sign_in, mailbox):
    send_sign_in_code.app.control.purge()
    sign_in.request_code()

    worker = ["celery", "--quiet", "--app=railsight.worker", "worker", "--concurrency=1"]
    with run_python_module(worker, os.environ):
        wait_until(lambda: mailbox.messages)

    assert sign_in.verify_code(mailbox.get_latest_code()).is_success


def test_beat_schedules_the_cleanup_task(api_url):
    schedule = delete_expired_rows.app.conf.beat_schedule

    assert [entry["task"] for entry in schedule.values()] == [delete_expired_rows.name]


def test_cleanup_keeps_only_codes_that_the_rate_limits_count(sign_in, database):
    sign_in.request_code("old@example.com")
    sign_in.advance_time(1800)
    sign_in.request_code(EMAIL)
    sign_in.advance_time(1800)

    delete_expired_rows()

    assert database.execute("SELECT email FROM sign_in_codes").fetchall() == [(EMAIL,)]


def test_cleanup_deletes_only_expired_tokens(create_device, database):
    create_device()
    database.execute("UPDATE tokens SET expires_at = now() - interval '1 second'")
    create_device()

    delete_expired_rows()

    assert database.execute("SELECT expires_at > now() FROM tokens").fetchall() == [(True,)]


def test_cleanup_deletes_only_consumed_broker_messages(sign_in, database):
    sign_in.request_code("consumed@example.com")
    database.execute("UPDATE kombu_message SET visible = false")
    sign_in.request_code("pending@example.com")

    delete_expired_rows()

    assert database.execute("SELECT visible FROM kombu_message").fetchall() == [(True,)]
