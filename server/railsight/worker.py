"""The Celery entry point: `celery --app railsight.worker worker` or `beat`."""

from railsight.core.celery import create_celery_app
from railsight.core.settings import get_settings

app = create_celery_app(get_settings())
