import pytest

from koleya.cli import main


@pytest.fixture
def run_command(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    return lambda *arguments: main(arguments)


async def test_appoint_moderator_accepts_phone_as_typed(run_command, rider):
    run_command("appoint-moderator", f"8 ({rider.phone[2:5]}) {rider.phone[5:]}")
    assert (await rider.get("/moderation/counts")).status_code == 200


async def test_appoint_moderator_explains_unknown_phone(run_command, resources):
    with pytest.raises(SystemExit, match="must sign in once first"):
        run_command("appoint-moderator", "+79000000099")


async def test_appoint_moderator_refuses_invalid_email(run_command, rider, capsys):
    with pytest.raises(SystemExit):
        run_command("appoint-moderator", rider.phone, "--email", "ivan")
    assert "--email" in capsys.readouterr().err


async def test_dismiss_moderator_applies_to_next_request(run_command, moderator):
    run_command("dismiss-moderator", moderator.phone)
    assert (await moderator.get("/moderation/counts")).status_code == 403


async def test_list_moderators_prints_digest_address(run_command, rider, capsys):
    run_command("appoint-moderator", rider.phone, "--email", "ivan@example.com")
    capsys.readouterr()
    run_command("list-moderators")
    assert capsys.readouterr().out == f"{rider.phone}  'Ivan'  ivan@example.com\n"
