from dev.demo.context import DemoContext


async def seed_clubs(context: DemoContext) -> None:
    pass
