"""Operator commands: `koleya <command>`."""

from argparse import ArgumentParser, Namespace
from collections.abc import Sequence

from pydantic import validate_email
from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from koleya.core.migrations import upgrade_database
from koleya.core.phones import validate_phone
from koleya.core.settings import DatabaseSettings
from koleya.moderation import moderators


def parse_email(text: str) -> str:
    return validate_email(text)[1]


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="koleya")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database to the latest revision")
    appoint = commands.add_parser("appoint-moderator", help="make an account a moderator")
    appoint.add_argument("phone", type=validate_phone)
    appoint.add_argument("--email", type=parse_email, help="address for the daily digest")
    dismiss = commands.add_parser("dismiss-moderator", help="revoke the role and the digest")
    dismiss.add_argument("phone", type=validate_phone)
    commands.add_parser("list-moderators", help="print each moderator's phone, name and email")
    return parser


def run_moderator_command(session: Session, arguments: Namespace) -> str:
    """Return the text to print."""
    if arguments.command == "appoint-moderator":
        moderators.appoint_moderator(session, arguments.phone, arguments.email)
        return f"{arguments.phone} is a moderator."
    if arguments.command == "dismiss-moderator":
        moderators.dismiss_moderator(session, arguments.phone)
        return f"{arguments.phone} is not a moderator."
    return "\n".join(moderators.list_moderators(session)) or "There are no moderators."


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    database_url = DatabaseSettings().database_url
    if arguments.command == "migrate":
        upgrade_database(database_url)
        return
    try:
        with Session(create_engine(database_url, poolclass=NullPool)) as session, session.begin():
            output = run_moderator_command(session, arguments)
    except LookupError as error:
        raise SystemExit(str(error)) from None
    print(output)
