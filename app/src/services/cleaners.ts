// Each calls onIdentityForgotten. A sign-out may come before the deferred screens that use them have loaded.
import '../store/uploads';
import './inviteSharing';
import './offlineThumbnails';
