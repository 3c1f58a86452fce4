from dev.demo.context import DemoContext


async def seed_garage(context: DemoContext) -> None:
    pass
