import typer

from rainsweep.operator.passwords import hash_password

operator_cli = typer.Typer()


@operator_cli.command("hash-password")
def print_password_hash() -> None:
    """Ask for the operator's password and print the value for OPERATOR__PASSWORD_HASH."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True, err=True)
    try:
        typer.echo(hash_password(password))
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error
