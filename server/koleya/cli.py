"""Operator commands: `koleya <command>`."""

from argparse import ArgumentParser

from koleya.core.migrations import upgrade_database
from koleya.core.settings import DatabaseSettings


def main() -> None:
    parser = ArgumentParser(prog="koleya")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database to the latest revision")
    arguments = parser.parse_args()
    if arguments.command == "migrate":
        upgrade_database(DatabaseSettings().database_url)
