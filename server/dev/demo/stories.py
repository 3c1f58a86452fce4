from dev.demo.context import DemoContext


async def seed_stories(context: DemoContext) -> None:
    pass
