import pytest
from sqlalchemy import NullPool, create_engine, make_url, select
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

from koleya.core.search import create_search_column, match_search_query

TITLES = [
    "Шноркель",
    "Лебёдка Runva",
    "ЕЛКИ",
    "Скидка 50%",
    "A_B",
    "C:\\maps",
    "Новый трос",
    "İzmir",
]


class SearchBase(DeclarativeBase):
    pass


class Item(SearchBase):
    __tablename__ = "items"

    title: Mapped[str] = mapped_column(primary_key=True)
    search_text: Mapped[str] = create_search_column("title")


@pytest.fixture(scope="module", params=["C", "C.UTF-8"])
def session(request, settings):
    """A session on a separate database with the given locale."""
    url = make_url(settings.database_url)
    name = f"{url.database}_search"
    server = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with server.connect() as connection:
        connection.exec_driver_sql(f'DROP DATABASE IF EXISTS "{name}"')
        connection.exec_driver_sql(
            f'CREATE DATABASE "{name}" TEMPLATE template0 '
            f"ENCODING 'UTF8' LOCALE '{request.param}'"
        )
        engine = create_engine(url.set(database=name), poolclass=NullPool)
        SearchBase.metadata.create_all(engine)
        with Session(engine) as session:
            session.add_all(Item(title=title) for title in TITLES)
            yield session
        connection.exec_driver_sql(f'DROP DATABASE "{name}" WITH (FORCE)')


def search_titles(session, query):
    statement = select(Item.title).where(match_search_query(Item.search_text, query))
    return session.scalars(statement).all()


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        pytest.param("шноркель", "Шноркель", id="lower case"),
        pytest.param("ШНОРКЕЛЬ", "Шноркель", id="upper case"),
        pytest.param("норк", "Шноркель", id="part of a word"),
        pytest.param("лебедка", "Лебёдка Runva", id="ye finds yo"),
        pytest.param("Ёлки", "ЕЛКИ", id="yo finds ye"),
        pytest.param("runva\u00a0 лебёд", "Лебёдка Runva", id="words in any order"),
        pytest.param("новыи\u0306", "Новый трос", id="decomposed letter"),
        pytest.param("İZMIR", "İzmir", id="lower case of two code points"),
        pytest.param("%", "Скидка 50%", id="percent sign"),
        pytest.param("_", "A_B", id="underscore"),
        pytest.param("\\", "C:\\maps", id="backslash"),
    ],
)
def test_search_finds_only_matching_title(session, query, expected_title):
    assert search_titles(session, query) == [expected_title]


def test_search_requires_every_word(session):
    assert search_titles(session, "лебёдка трос") == []


def test_search_matches_every_title_when_query_is_blank(session):
    assert sorted(search_titles(session, " ")) == sorted(TITLES)
