from dev.demo.context import DemoContext


async def seed_market(context: DemoContext) -> None:
    pass
