import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from railsight.main import app

schema = schemathesis.openapi.from_dict(app.openapi())


@schema.parametrize()
@settings(
    max_examples=30,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response_and_no_5xx(case, api_url, create_device):
    # A token per example, since sign-out and account deletion revoke it.
    headers = {"Authorization": f"Bearer {create_device().token}"}

    case.call_and_validate(
        api_url, headers=headers, checks=[not_a_server_error, response_schema_conformance]
    )
