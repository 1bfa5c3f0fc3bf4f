import typer

operator_cli = typer.Typer()
