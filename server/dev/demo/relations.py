from dev.demo.context import DemoContext


async def seed_relations(context: DemoContext) -> None:
    pass
