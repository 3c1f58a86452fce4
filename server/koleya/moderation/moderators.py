"""The operator's commands. They need only the database, so they use a plain session."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from koleya.moderation.models import DigestSubscription
from koleya.users.models import User


def get_user_by_phone(session: Session, phone: str) -> User:
    user = session.scalar(select(User).where(User.phone == phone))
    if user is None:
        raise LookupError(f"No account has the phone {phone}. Its owner must sign in once first.")
    return user


def appoint_moderator(session: Session, phone: str, email: str | None) -> None:
    user = get_user_by_phone(session, phone)
    user.is_moderator = True
    if email is not None:
        session.merge(DigestSubscription(user_id=user.id, email=email))


def dismiss_moderator(session: Session, phone: str) -> None:
    user = get_user_by_phone(session, phone)
    user.is_moderator = False
    session.execute(delete(DigestSubscription).where(DigestSubscription.user_id == user.id))


def list_moderators(session: Session) -> list[str]:
    rows = session.execute(
        select(User.phone, User.name, DigestSubscription.email)
        .outerjoin(DigestSubscription)
        .where(User.is_moderator)
        .order_by(User.phone)
    )
    # Users choose their names, so `!r` keeps control characters out of the terminal.
    return [f"{phone}  {name!r}  {email or 'no digest'}" for phone, name, email in rows]
