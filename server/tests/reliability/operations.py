"""The operations of openapi.json, and the rows that access_matrix.txt declares for them."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from tests.processes import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, path_item in OPENAPI["paths"].items()
    for method, operation in path_item.items()
}
ROLES = ("outsider", "blocked", "member", "owner", "moderator")


@dataclass(frozen=True)
class AccessRule:
    operation_id: str
    # The names in `Scenario.ids` that fill the path's parameters, in order.
    id_names: list[str]
    outcomes: dict[str, str]

    def __str__(self):
        return "-".join([self.operation_id, *self.id_names])

    @property
    def operation(self):
        return OPERATIONS[self.operation_id]

    @property
    def permitted_role(self):
        """A role whose request succeeds, preferably with a write."""
        roles = ("owner", "member", "moderator", "outsider")
        return min(roles, key=lambda role: (self.outcomes[role][0], "w" not in self.outcomes[role]))

    def build_path(self, ids):
        values = (ids[name] for name in self.id_names)
        return re.sub(r"{\w+}", lambda _: next(values), self.operation["path"])


def parse_rule(line):
    operation_id, id_names, *outcomes = line.split()
    id_names = [] if id_names == "-" else id_names.split(",")
    return AccessRule(operation_id, id_names, dict(zip(ROLES, outcomes, strict=True)))


MATRIX_LINES = Path(__file__).with_name("access_matrix.txt").read_text().splitlines()
RULES = [parse_rule(line) for line in MATRIX_LINES if line and not line.startswith("#")]
FIRST_RULES = {rule.operation_id: rule for rule in reversed(RULES)}
