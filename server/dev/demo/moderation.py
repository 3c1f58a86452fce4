from dev.demo.context import DemoContext


async def seed_moderation(context: DemoContext) -> None:
    pass
