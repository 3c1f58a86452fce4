from dev.demo.context import DemoContext


async def seed_tracks(context: DemoContext) -> None:
    pass
