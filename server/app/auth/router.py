from fastapi import APIRouter

from app.auth.codes import issue_code, redeem_code
from app.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from app.auth.sessions import end_session, start_session
from app.auth.users import delete_user, ensure_user
from app.dependencies import ClientAddress, Context, CurrentSession, Database
from app.errors import ErrorCode, describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/code",
    status_code=204,
    responses=describe_errors(
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.MAIL_UNAVAILABLE,
    ),
)
async def request_code(body: CodeRequest, context: Context, client_address: ClientAddress) -> None:
    """Mails a six-digit code, whether or not the address has an account."""
    # The connection is released before the mail is sent, which can take seconds.
    async with context.create_session() as database:
        code = await issue_code(database, context.settings, body.email, client_address)
    await context.mailer.send_code(body.email, code, body.language)


@router.post(
    "/auth/verify",
    responses=describe_errors(
        ErrorCode.CODE_WRONG,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
    ),
)
async def verify_code(body: VerifyRequest, context: Context, database: Database) -> VerifyResponse:
    """Exchanges a code for a session token, creating the account on the first sign-in."""
    await redeem_code(database, context.settings, body.email, body.code)
    user_id = await ensure_user(database, body.email)
    token = await start_session(database, context.settings, user_id)
    return VerifyResponse(token=token, user_id=user_id)


@router.delete("/auth/session", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def sign_out(session: CurrentSession, database: Database) -> None:
    """Revokes the token and closes its live sockets."""
    await end_session(database, session)


@router.delete("/users/me", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def delete_account(session: CurrentSession, context: Context, database: Database) -> None:
    """Deletes the account with all of its records and sessions."""
    await delete_user(database, context.settings, session.user_id)
