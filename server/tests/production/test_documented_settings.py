import re

from koleya.core.mail import SmtpSettings
from koleya.production import ProductionSettings
from tests.production.deployment_files import read_repository_file

# Read by Uvicorn itself.
UVICORN_VARIABLES = {"WEB_CONCURRENCY", "FORWARDED_ALLOW_IPS"}


def list_documented_variables():
    return set(re.findall(r"^(?:# )?([A-Z_]+)=", read_repository_file(".env.example"), re.M))


def list_used_variables():
    field_names = [*ProductionSettings.model_fields, *SmtpSettings.model_fields]
    server_variables = {name.upper() for name in field_names}
    deployment = read_repository_file("deploy/compose.yaml")
    return server_variables | UVICORN_VARIABLES | set(re.findall(r"\$\{([A-Z_]+)", deployment))


def test_env_example_documents_exactly_the_variables_in_use():
    assert list_documented_variables() == list_used_variables()
