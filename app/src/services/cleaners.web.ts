import '../store/uploads';
