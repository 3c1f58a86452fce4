from dev.demo.context import DemoContext


async def seed_places(context: DemoContext) -> None:
    pass
