// Each calls onIdentityForgotten. Metro runs a module only when it is first used, which a sign-out may come before.
import '../store/uploads';
import './inviteSharing';
import './offlineThumbnails';
