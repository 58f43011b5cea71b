from datetime import timedelta

from celery import Celery

from railsight.core.settings import Settings


def create_celery_app(settings: Settings) -> Celery:
    """Create the application that `shared_task` functions bind to, in every thread."""
    app = Celery("railsight", include=["railsight.auth.tasks", "railsight.maintenance.tasks"])
    broker_url = settings.celery_broker_url or f"sqla+{settings.database_url}"
    app.conf.update(
        broker_url=broker_url,
        # The SQLAlchemy transport passes its options to `create_engine`.
        broker_transport_options={"pool_pre_ping": True} if broker_url.startswith("sqla+") else {},
        task_ignore_result=True,
        # The SQLAlchemy transport does not support the broadcasts that remote control needs.
        worker_enable_remote_control=False,
        beat_schedule={
            "delete-expired-rows": {
                "task": "railsight.maintenance.tasks.delete_expired_rows",
                "schedule": timedelta(minutes=15),
            }
        },
    )
    app.set_default()
    return app
