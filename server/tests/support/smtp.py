import email
import email.policy


class FakeSmtpServer:
    """Pass `handle_connection` to asyncio.start_server."""

    def __init__(self):
        self.messages = []
        self.is_available = True

    async def handle_connection(self, reader, writer):
        writer.write(b"220 ready\r\n" if self.is_available else b"421 unavailable\r\n")
        while command := await reader.readline():
            if command.startswith(b"DATA"):
                writer.write(b"354 continue\r\n")
                content = await reader.readuntil(b"\r\n.\r\n")
                self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
            writer.write(b"221 closing\r\n" if command.startswith(b"QUIT") else b"250 ok\r\n")
        writer.close()
